import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactNode } from 'react';
import { Platform, ScrollView, Share } from 'react-native';
import { useWidthClass } from '../../hooks/useWidthClass';
import { Copy, Share2 } from '../../lib/icons';
import { RADIUS, SPACE } from '../../theme/tokens';
import { themedStyles } from '../../theme/usePalette';
import { Banner } from './Banner';
import { Button } from './Button';
import { Row, SCROLL_PROPS } from './layout';
import { Text } from './Text';

const CAN_SHARE = Platform.OS !== 'web' || 'share' in navigator;

/** A form whose columns must stay intact, to copy or share. `children` are further buttons. */
export function PrintedText({
  label,
  text,
  children,
}: {
  label: string;
  text: string;
  children?: ReactNode;
}): ReactNode {
  const styles = useStyles();
  const isNarrow = useWidthClass() === 'narrow';
  const [copy, setCopy] = useState<{ text: string; worked: boolean }>();
  const copied = copy?.text === text ? copy.worked : undefined;
  // A browser reports a cancelled share as an error.
  const share = (): Promise<unknown> => Share.share({ message: text }).catch(() => undefined);
  return (
    <>
      <Row wrap>
        <Button
          label={copied ? 'Copied' : 'Copy'}
          icon={Copy}
          onPress={async () => setCopy({ text, worked: await setStringAsync(text) })}
        />
        {CAN_SHARE && <Button label="Share" icon={Share2} onPress={share} />}
        {children}
      </Row>
      {copied === false && (
        <Banner tone="red" message="The clipboard refused. Select the text and copy it by hand." />
      )}
      <ScrollView {...SCROLL_PROPS} horizontal role="document" aria-label={label} style={styles.paper}>
        <Text selectable variant="mono" style={[styles.print, isNarrow && styles.small]}>
          {text}
        </Text>
      </ScrollView>
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  paper: { flexGrow: 0, borderRadius: RADIUS.tile, backgroundColor: palette.muted },
  print: { padding: SPACE.md, flexShrink: 0 },
  small: { fontSize: 12, lineHeight: 16 },
}));
