import { useTranslation } from 'react-i18next';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { usePlan } from '../data/use-plan';
import { useTheme } from '../theme/theme-context';
import { ACCENTS, resolvePalette, THEMES } from '../theme/themes';
import { ChoiceGroup } from '../ui/choice-group';
import { Section } from '../ui/section';
import { useSettingState } from '../data/use-setting';

const TEXT_SCALES = [0.85, 1, 1.25, 1.5, 2];

export function LookSections() {
  const { t, i18n } = useTranslation('settings');
  const plan = usePlan();
  const systemScheme = useColorScheme();
  const { scheme } = useTheme().colours;
  const [themeId, setThemeId] = useSettingState('themeId');
  const [accentId, setAccentId] = useSettingState('accentId');
  const [textScale, setTextScale] = useSettingState('textScale');
  const isLocked = !plan.canCustomiseLook;

  const themes = Object.keys(THEMES).map((id) => {
    const { background, accent } = resolvePalette({ themeId: id, systemScheme });
    const leading = <Swatch fill={accent} ring={background} />;
    return { value: id, title: t(`themes.${id}`), leading, isLocked: !plan.themeIds.includes(id) };
  });
  const accents = Object.entries(ACCENTS).map(([id, colour]) => {
    const leading = <Swatch fill={colour[scheme]} ring={THEMES.notebook[scheme].surface} />;
    return { value: id, title: t(`accents.${id}`), leading, isLocked };
  });
  const sizes = TEXT_SCALES.map((value) => ({
    value,
    title: value.toLocaleString(i18n.language, { style: 'percent' }),
    isLocked: isLocked && value !== textScale,
  }));

  return (
    <>
      <Choice label={t('theme')} value={themeId} options={themes} onChange={setThemeId} />
      <Choice
        label={t('accent')}
        value={accentId}
        options={[{ value: null, title: t('accents.theme') }, ...accents]}
        onChange={setAccentId}
      />
      <Choice label={t('textSize')} value={textScale} options={sizes} onChange={setTextScale} />
    </>
  );
}

const Choice = (props) => (
  <Section title={props.label}>
    <ChoiceGroup {...props} />
  </Section>
);

const Swatch = ({ fill, ring }) => <View style={[styles.swatch, { backgroundColor: fill, borderColor: ring }]} />;

const styles = StyleSheet.create({ swatch: { width: 18, height: 18, borderRadius: 9, borderWidth: 4 } });
