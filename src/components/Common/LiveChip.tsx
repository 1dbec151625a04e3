import { Chip } from './Chip';

type LiveChipProps = { isLive: boolean; maxTextScale?: number };

export function LiveChip({ isLive, maxTextScale }: LiveChipProps) {
  return (
    <Chip
      label={isLive ? 'live' : 'scheduled'}
      tone={isLive ? 'success' : 'neutral'}
      maxTextScale={maxTextScale}
    />
  );
}
