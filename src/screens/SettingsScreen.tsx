import type { ReactElement } from 'react';
import { Callout } from '../components/Callout';
import { LinkRow } from '../components/LinkRow';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { ScrollBody } from '../components/ScrollBody';
import { HeadphoneSetting } from '../components/settings/HeadphoneSetting';
import { LanguageSetting } from '../components/settings/LanguageSetting';
import { NumberSetting } from '../components/settings/NumberSetting';
import { PauseOnBookmarkSetting } from '../components/settings/PauseOnBookmarkSetting';
import { SettingsSection } from '../components/settings/SettingsSection';
import { createBackup } from '../features/backup/backupThunks';
import { restorePickedBackup } from '../features/backup/restoreThunks';
import { selectIsSavingBackup } from '../features/backup/slice';
import {
  formatPlaybackRate,
  PLAYBACK_RATES,
  REACTION_OFFSETS_SEC,
  SKIP_INTERVALS_SEC,
} from '../features/settings/model';
import type { ScreenProps } from '../navigation/types';
import { useAppDispatch, useAppSelector } from '../store/hooks';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const dispatch = useAppDispatch();
  const isSavingBackup = useAppSelector(selectIsSavingBackup);
  return (
    <Screen>
      <ScreenHeader title="Settings" onBack={() => navigation.goBack()} />
      <ScrollBody>
        <SettingsSection title="Playback">
          <NumberSetting name="skipBackSec" title="Skip back" values={SKIP_INTERVALS_SEC} />
          <NumberSetting name="skipForwardSec" title="Skip forward" values={SKIP_INTERVALS_SEC} />
          <NumberSetting
            name="defaultSpeed"
            title="Default speed"
            values={PLAYBACK_RATES}
            formatValue={formatPlaybackRate}
          />
        </SettingsSection>
        <SettingsSection title="Bookmarks">
          <PauseOnBookmarkSetting />
          <HeadphoneSetting />
          <NumberSetting
            name="reactionOffsetSec"
            title="Reaction offset"
            description="While playing, marks land this much earlier"
            values={REACTION_OFFSETS_SEC}
          />
        </SettingsSection>
        <SettingsSection title="Voice memos">
          <LanguageSetting />
        </SettingsSection>
        <SettingsSection title="Your data">
          <LinkRow
            title="Back up"
            description={
              isSavingBackup
                ? 'Saving the backup… Keep Hearmark open.'
                : 'Everything in one ZIP file, not encrypted'
            }
            disabled={isSavingBackup}
            onPress={() => void dispatch(createBackup())}
          />
          <LinkRow
            title="Restore"
            description="Adds from a backup, and deletes nothing"
            disabled={isSavingBackup}
            onPress={() => void dispatch(restorePickedBackup())}
          />
        </SettingsSection>
        <Callout
          icon="lock"
          tone="muted"
          message="Everything stays on this phone unless you share it. Removing the app removes your audio, bookmarks and memos too."
        />
      </ScrollBody>
    </Screen>
  );
}
