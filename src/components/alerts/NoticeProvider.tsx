import {useEffect, type PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useAlertsStore, useSessionStore, useToastStore} from '../../stores';
import {selectTopAlarm} from '../../stores/alertsStore';
import {sizes, spacing} from '../../theme';
import {NoticesContext} from '../common';
import {AlarmBanner, PressableAlarmBanner} from './AlarmBanner';
import {ToastView} from './ToastView';

const TOAST_DURATION_MS = 3500;

/** Fills the NoticeSlots. It also announces and hides the toast, which can move between slots. */
export function NoticeProvider({children}: PropsWithChildren) {
  const toast = useVisibleToast();
  const hideToast = useToastStore(state => state.hideToast);
  useAnnouncement(toast?.message);
  useEffect(() => {
    const timer = toast ? setTimeout(hideToast, TOAST_DURATION_MS) : undefined;
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  return <NoticesContext value={Notices}>{children}</NoticesContext>;
}

/** A toast can name a cardholder, so it waits until the lock screen is passed. */
function useVisibleToast() {
  const isLocked = useSessionStore(state => state.isLocked);
  return useToastStore(state => (isLocked ? null : state.toast));
}

function Notices({isModal}: {isModal: boolean}) {
  const toast = useVisibleToast();
  const alarm = useAlertsStore(selectTopAlarm);
  // An alarm opened from a modal would appear under it.
  const Banner = isModal ? AlarmBanner : PressableAlarmBanner;

  return toast || alarm ? (
    <View style={styles.notices}>
      {alarm && <Banner alarm={alarm} />}
      {toast && <ToastView key={toast.message} {...toast} />}
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  notices: {
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
