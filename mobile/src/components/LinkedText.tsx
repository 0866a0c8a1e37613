import { splitLinks } from '@prelude/domain/contact/textLinks';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';

interface LinkedTextProps {
  text: string;
  onOpenUrl: (url: string) => void;
}

export function LinkedText({ text, onOpenUrl }: LinkedTextProps) {
  const segments = useMemo(() => splitLinks(text), [text]);
  return (
    <AppText>
      {segments.map(({ text: segmentText, url }, index) =>
        url === null ? (
          segmentText
        ) : (
          <AppText key={index} role="link" color="accent" style={styles.link} onPress={() => onOpenUrl(url)}>
            {segmentText}
          </AppText>
        ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
