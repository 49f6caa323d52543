import { getTextDirection } from '@homefolk/contract/rules/text';
import { useMemo } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import { useDevice } from '../../../device';
import { useToast } from '../overlays/ToastProvider';
import { splitLinks } from './splitLinks';
import { Text, type TextProps } from './Text';

interface MemberTextProps extends Omit<TextProps, 'direction'> {
  children: string;
  hasLinks?: boolean;
}

/** Text that a member wrote. It takes its direction from its own content. */
export function MemberText({ children, hasLinks, ...props }: MemberTextProps) {
  return (
    <Text
      align="content"
      direction={getTextDirection(children) ?? undefined}
      {...props}
    >
      {hasLinks ? <LinkedText text={children} /> : children}
    </Text>
  );
}

function LinkedText({ text }: { text: string }) {
  const { links } = useDevice();
  const { showError } = useToast();
  const segments = useMemo(() => splitLinks(text), [text]);

  return segments.map(({ text: segmentText, url }, index) =>
    url ? (
      <NativeText
        key={index}
        role="link"
        style={styles.link}
        onPress={() => links.openUrl(url).catch(showError)}
      >
        {segmentText}
      </NativeText>
    ) : (
      segmentText
    ),
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
