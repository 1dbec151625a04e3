import { useState } from 'react';

import { DriverCardView } from './DriverCardView';
import { HelpSheet } from './HelpSheet';

export function HelpViews() {
  const [isDriverCardOpen, setIsDriverCardOpen] = useState(false);
  if (isDriverCardOpen) return <DriverCardView onBack={() => setIsDriverCardOpen(false)} />;
  return <HelpSheet onShowDriver={() => setIsDriverCardOpen(true)} />;
}
