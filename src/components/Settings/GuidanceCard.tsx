import { colors } from '../../constants/theme';
import { useSetting } from '../../hooks/useAppData';
import { useContainer } from '../../hooks/useContainer';
import { useSaveAction } from '../../hooks/useSaveAction';
import type { SettingsController } from '../../types/dataControllers';
import { formatCount } from '../../utils/formatCount';
import { Card } from '../Common/Card';
import { RowContent } from '../Common/RowContent';
import { SegmentedControl } from '../Common/SegmentedControl';
import { SwitchRow } from '../Common/SwitchRow';

const WARN_STOPS_OPTIONS = ([1, 2, 3] as const).map((value) => ({
  value,
  label: formatCount(value, 'stop'),
}));

const TEXT_SCALE_OPTIONS = [
  { value: 1, label: 'Large' },
  { value: 1.25, label: 'Larger' },
  { value: 1.5, label: 'Largest' },
] as const;

const SAVE_FAILURE = {
  title: 'The setting was not changed',
  message: 'The phone may be out of space. Free some space, then try again.',
};

export function GuidanceCard() {
  const { settings } = useContainer();
  const { runSave } = useSaveAction(SAVE_FAILURE);
  const warnStops = useSetting('warnStops');
  const textScale = useSetting('textScale');
  const isVoiceOn = useSetting('voice');
  const isBatterySaverOn = useSetting('batterySaver');

  function saveSettings(changes: Parameters<SettingsController['updateSettings']>[0]) {
    void runSave(() => settings.updateSettings(changes));
  }

  return (
    <Card>
      <RowContent icon="notifications" title="Warn before the stop" />
      <SegmentedControl
        label="Warn before the stop"
        options={WARN_STOPS_OPTIONS}
        value={warnStops}
        onChange={(value) => saveSettings({ warnStops: value })}
      />
      <RowContent icon="text" iconColor={colors.blue} title="Text size" />
      <SegmentedControl
        label="Text size"
        options={TEXT_SCALE_OPTIONS}
        value={textScale}
        onChange={(value) => saveSettings({ textScale: value })}
      />
      <SwitchRow
        icon="volume-high"
        iconColor={colors.navy}
        title="Voice prompts"
        detail="Says each step aloud"
        value={isVoiceOn}
        onChange={(voice) => saveSettings({ voice })}
      />
      <SwitchRow
        icon="battery-half"
        iconColor={colors.green}
        title="Battery saver"
        detail="Alerts can come a little later"
        value={isBatterySaverOn}
        onChange={(batterySaver) => saveSettings({ batterySaver })}
      />
    </Card>
  );
}
