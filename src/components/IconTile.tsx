import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { tones, usePalette, type Tone } from '../theme';
import { Icon, type GlyphName } from './Icon';

interface IconTileProps {
  icon: GlyphName;
  tone: Tone;
  size?: number;
}

export function IconTile({ icon, tone, size = 44 }: IconTileProps): ReactElement {
  const colors = usePalette();
  const { container, content } = tones[tone];
  const shape = { width: size, height: size, borderRadius: size * 0.3 };
  return (
    <View style={[styles.tile, shape, { backgroundColor: colors[container] }]}>
      <Icon name={icon} color={content} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
