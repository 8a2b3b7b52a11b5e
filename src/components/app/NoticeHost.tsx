import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { selectIsInForeground } from '../../features/lifecycle/slice';
import { noticeShown, selectPendingNotice, type Notice } from '../../features/notices/slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { createStyleHook, MAX_CONTENT_WIDTH, radii, spacing } from '../../theme';
import { Callout } from '../Callout';

const VISIBLE_MS_BY_KIND = { info: 3000, error: 7000 };

const TOAST_CONFIG: ToastConfig = {
  info: ({ text1 = '' }) => <NoticeToast kind="info" message={text1} />,
  error: ({ text1 = '' }) => <NoticeToast kind="error" message={text1} />,
  // The library renders this type, hidden, until the first notice.
  success: () => null,
};

export function NoticeHost(): ReactElement {
  const dispatch = useAppDispatch();
  const notice = useAppSelector(selectPendingNotice);
  const isInForeground = useAppSelector(selectIsInForeground);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (notice && isInForeground) {
      const { kind, message } = notice;
      Toast.show({ type: kind, text1: message, visibilityTime: VISIBLE_MS_BY_KIND[kind] });
      AccessibilityInfo.announceForAccessibility(message);
      dispatch(noticeShown());
    }
  }, [dispatch, isInForeground, notice]);

  return <Toast config={TOAST_CONFIG} topOffset={insets.top + spacing.xs} swipeable={false} />;
}

function NoticeToast({ kind, message }: Notice): ReactElement {
  const styles = useStyles();
  const isError = kind === 'error';
  return (
    <View style={styles.toast}>
      <Callout
        icon={isError ? 'warning' : 'info'}
        tone={isError ? 'error' : 'primary'}
        message={message}
      />
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  toast: {
    width: '92%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderRadius: radii.row,
    boxShadow: `0 4px 12px ${colors.shadow}`,
    pointerEvents: 'none',
  },
}));
