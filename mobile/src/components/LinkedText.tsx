import { splitLinks } from '@prelude/domain/contact/textLinks';
import { useMemo } from 'react';
import { Platform, StyleSheet, type GestureResponderEvent } from 'react-native';
import { AppText } from './AppText';

interface LinkedTextProps {
  text: string;
  onOpenUrl: (url: string) => void;
}

function InlineLink({ text, url, onOpenUrl }: LinkedTextProps & { url: string }) {
  function handlePress(event: GestureResponderEvent): void {
    event.preventDefault();
    onOpenUrl(url);
  }

  // In a browser, only an element with an href responds to the Enter key.
  return (
    <AppText
      role="link"
      color="accent"
      style={styles.link}
      onPress={handlePress}
      {...(Platform.OS === 'web' && { href: url })}
    >
      {text}
    </AppText>
  );
}

export function LinkedText({ text, onOpenUrl }: LinkedTextProps) {
  const segments = useMemo(() => splitLinks(text), [text]);
  return (
    <AppText>
      {segments.map(({ text: segmentText, url }, index) =>
        url === null ? (
          segmentText
        ) : (
          <InlineLink key={index} text={segmentText} url={url} onOpenUrl={onOpenUrl} />
        ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
