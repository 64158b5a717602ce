import { openURL } from 'expo-linking';
import { StyleSheet } from 'react-native';
import { Pressable } from './pressable';
import { Text } from './text';

/** Opens a web page outside the app. In a browser `href` does that, in a new tab, so the writer's place is kept. */
export function Link({ title, url }) {
  return (
    <Pressable
      role="link"
      label={title}
      href={url}
      hrefAttrs={{ target: '_blank', rel: 'noreferrer' }}
      onPress={process.env.EXPO_OS === 'web' ? undefined : () => openURL(url)}
      style={styles.link}
    >
      <Text variant="small" tone="accent" style={styles.title}>
        {title}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', maxWidth: '100%' },
  title: { textDecorationLine: 'underline' },
});
