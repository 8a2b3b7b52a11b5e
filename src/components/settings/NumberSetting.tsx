import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { selectSettings } from '../../features/settings/slice';
import { changeSetting } from '../../features/settings/thunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { ChoiceChips } from '../ChoiceChips';

interface NumberSettingProps {
  name: 'skipBackSec' | 'skipForwardSec' | 'defaultSpeed' | 'reactionOffsetSec';
  title: string;
  description?: string;
  values: readonly number[];
  formatValue?: (value: number) => string;
}

export function NumberSetting({
  name,
  title,
  description,
  values,
  formatValue = seconds => `${seconds} s`,
}: NumberSettingProps): ReactElement {
  const dispatch = useAppDispatch();
  const selectedValue = useAppSelector(state => selectSettings(state)[name]);
  return (
    <View style={styles.setting}>
      <View>
        <AppText>{title}</AppText>
        {description !== undefined && (
          <AppText variant="secondary" color="onSurfaceVariant">
            {description}
          </AppText>
        )}
      </View>
      <ChoiceChips
        label={title}
        values={values}
        selectedValue={selectedValue}
        formatValue={formatValue}
        onSelect={value => void dispatch(changeSetting(name, value))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  setting: { gap: spacing.sm, padding: spacing.sm },
});
