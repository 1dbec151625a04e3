import { useStore } from 'zustand';

import type { DevEnvironment } from '../createDevEnvironment';
import { SWITCH_DEFINITIONS, type SwitchName } from '../state/devSwitches';
import { MenuChip } from './MenuChip';
import { MenuGroup } from './MenuGroup';

type SwitchGroupsProps = { environment: DevEnvironment; names: SwitchName[] };

export function SwitchGroups({ environment: { store, controls }, names }: SwitchGroupsProps) {
  const switches = useStore(store, (state) => state.switches);
  return names.map((name) => (
    <MenuGroup key={name} label={SWITCH_DEFINITIONS[name].label} role="radiogroup">
      {Object.entries(SWITCH_DEFINITIONS[name].values).map(([value, label]) => (
        <MenuChip
          key={value}
          label={label}
          isSelected={switches[name] === value}
          onPress={() => void controls.setSwitches({ [name]: value })}
        />
      ))}
    </MenuGroup>
  ));
}
