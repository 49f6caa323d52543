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
  /** Without it, a long-press on a link opens the link. */
  onLinkLongPress?: () => void;
}

/** Text that a member wrote. It takes its direction from its own content. */
export function MemberText({
  children,
  hasLinks,
  onLinkLongPress,
  ...props
}: MemberTextProps) {
  return (
    <Text
      align="content"
      direction={getTextDirection(children) ?? undefined}
      {...props}
    >
      {hasLinks ? (
        <LinkedText text={children} onLongPress={onLinkLongPress} />
      ) : (
        children
      )}
    </Text>
  );
}

interface LinkedTextProps {
  text: string;
  onLongPress?: () => void;
}

function LinkedText({ text, onLongPress }: LinkedTextProps) {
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
        onLongPress={onLongPress}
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
