import { useCalendars } from 'expo-localization';
import { useMemo, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useLocale } from './use-locale';

const MINUTE_MS = 60000;

/** The local midnight before a time, as a number that is equal for times on one day. */
export const dayOf = (time) => new Date(time).setHours(0, 0, 0, 0);

function watchClock(onTick) {
  const timer = setInterval(onTick, MINUTE_MS);
  const subscription = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** `{ formatDay, formatTime }` for ISO times, in the writer's language and clock. "Today" follows midnight. */
export function useCalendar() {
  const { t } = useTranslation('history');
  const locale = useLocale();
  const [{ uses24hourClock }] = useCalendars();
  const today = useSyncExternalStore(watchClock, () => dayOf(Date.now()));

  return useMemo(() => {
    const hourCycle = typeof uses24hourClock === 'boolean' ? (uses24hourClock ? 'h23' : 'h12') : undefined;
    const clock = new Intl.DateTimeFormat(locale, {
      hour: uses24hourClock ? '2-digit' : 'numeric',
      minute: '2-digit',
      hourCycle,
    });
    const day = { weekday: 'long', day: 'numeric', month: 'long' };
    const thisYear = new Intl.DateTimeFormat(locale, day);
    const otherYear = new Intl.DateTimeFormat(locale, { ...day, year: 'numeric' });
    return {
      formatTime: (time) => clock.format(new Date(time)),
      formatDay(time) {
        if (dayOf(time) === today) return t('today');
        if (dayOf(time) === dayOf(today - 1)) return t('yesterday');
        const date = new Date(time);
        return (date.getFullYear() === new Date(today).getFullYear() ? thisYear : otherYear).format(date);
      },
    };
  }, [locale, t, today, uses24hourClock]);
}
