import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { pickImage } from '../../api/device/pick-image';
import { lockPickedImage, PICKED_IMAGE_ID, selectPickedImageUri } from '../../api/store/pictures.js';
import { settingsChanged } from '../../api/store/settings.js';
import { usePlan } from '../data/use-plan';
import { BACKGROUNDS, imageOfTheDay } from '../theme/backgrounds';
import { createStyles } from '../theme/theme-context';
import { RADIUS, SPACE } from '../theme/tokens';
import { Button } from '../ui/button';
import { ChoiceGroup } from '../ui/choice-group';
import { Pressable } from '../ui/pressable';
import { Section } from '../ui/section';
import { useToast } from '../ui/toast';
import { useSetting, useSettingState } from '../data/use-setting';

export function BackgroundSection() {
  const { t } = useTranslation('settings');
  const dispatch = useDispatch();
  const isLocked = !usePlan().canCustomiseLook;
  const mode = useSetting('backgroundMode');
  const themeId = useSetting('themeId');
  const staticImageId = useSetting('staticImageId');

  function changeMode(backgroundMode) {
    const needsImage = backgroundMode === 'static' && !staticImageId;
    const image = needsImage && { staticImageId: imageOfTheDay(themeId, Date.now()) };
    dispatch(settingsChanged({ backgroundMode, ...image }));
  }

  return (
    <Section title={t('background.title')}>
      <ChoiceGroup
        label={t('background.title')}
        value={mode}
        options={[
          { value: 'images', title: t('background.images') },
          { value: 'off', title: t('background.off'), isLocked },
          { value: 'static', title: t('background.static'), isLocked },
        ]}
        onChange={changeMode}
      />
      {mode === 'static' && <ImageChoice />}
    </Section>
  );
}

function ImageChoice() {
  const styles = useStyles();
  const { t } = useTranslation('settings');
  const dispatch = useDispatch();
  const showToast = useToast();
  const [chosenId, choose] = useSettingState('staticImageId');
  const pickedUri = useSelector(selectPickedImageUri);

  const images = [...BACKGROUNDS].map(([id, source]) => {
    const [themeId, number] = id.split('-');
    return { id, source, label: `${t(`themes.${themeId}`)} ${number}` };
  });
  if (pickedUri) images.unshift({ id: PICKED_IMAGE_ID, source: { uri: pickedUri }, label: t('background.picked') });

  async function pick() {
    try {
      const uri = await pickImage();
      if (uri) dispatch(lockPickedImage(uri));
    } catch {
      showToast({ message: t('background.pickFailed'), isError: true });
    }
  }

  return (
    <>
      <View role="radiogroup" aria-label={t('background.static')} style={styles.images}>
        {images.map(({ id, source, label }) => (
          <Pressable
            key={id}
            role="radio"
            label={label}
            aria-checked={id === chosenId}
            onPress={() => choose(id)}
            style={[styles.frame, id === chosenId && styles.chosen]}
          >
            <Image aria-hidden source={source} resizeMode="cover" style={styles.thumbnail} />
          </Pressable>
        ))}
      </View>
      <Button icon="image-outline" title={t('background.pick')} onPress={pick} style={styles.pick} />
    </>
  );
}

const useStyles = createStyles(({ colours }) => ({
  images: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  frame: { width: 52, height: 96, overflow: 'hidden', borderRadius: RADIUS, borderWidth: 1, borderColor: colours.rule },
  chosen: { borderWidth: 3, borderColor: colours.accent },
  thumbnail: { width: '100%', height: '100%', backgroundColor: colours.surface },
  pick: { alignSelf: 'flex-start' },
}));
