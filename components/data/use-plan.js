import { router } from 'expo-router';
import { useSelector } from 'react-redux';
import { selectPlan } from '../../api/store/entitlement.js';

export const usePlan = () => useSelector(selectPlan);

/** Where every lock leads. */
export const openUpgrade = () => router.navigate('/upgrade');
