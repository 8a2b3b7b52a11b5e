import type { ComponentProps, ReactElement } from 'react';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

export function LinkRow(props: ComponentProps<typeof ListRow>): ReactElement {
  return (
    <ListRow
      trailing={
        <Icon
          name="next"
          color={props.disabled ? 'outlineVariant' : 'onSurfaceVariant'}
          size={20}
        />
      }
      {...props}
    />
  );
}
