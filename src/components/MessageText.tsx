import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';

export function MessageText({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <View style={styles.text}>
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      <AppText color="onSurfaceVariant" isCentered>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  text: { alignSelf: 'stretch', gap: spacing.sm },
});
