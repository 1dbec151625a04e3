import { useState } from 'react';

import { colors } from '../../constants/theme';
import type { PermissionKind } from '../../controllers/Settings/describePermissions';
import { usePermissions } from '../../hooks/Settings/usePermissions';
import { Card } from '../Common/Card';
import { Notice } from '../Common/Notice';
import { RowContent } from '../Common/RowContent';
import { ScrollContent } from '../Common/ScrollContent';
import { StateCard } from '../Common/StateCard';
import { PERMISSION_TEXTS } from '../Settings/permissionTexts';
import { SetupPage } from './SetupPage';

type PermissionPageProps = { kind: PermissionKind; onBack(): void; onNext(isGranted: boolean): void };

/** Explains a permission before the system asks for it. A refusal never blocks setup. */
export function PermissionPage({ kind, onBack, onNext }: PermissionPageProps) {
  const { permissions, resolvePermission } = usePermissions();
  const [hasAsked, setHasAsked] = useState(false);
  const { icon, benefit, explanation, promptAdvice, consequence } = PERMISSION_TEXTS[kind];
  const permission = permissions?.[kind];
  const isGranted = permission?.isGranted === true;
  const isRefused = !isGranted && (hasAsked || permission?.canPrompt === false);

  async function requestPermission() {
    if (isGranted || (await resolvePermission(kind))) onNext(true);
    else setHasAsked(true);
  }

  const mainLabel = isRefused ? (permission?.actionLabel ?? 'Try again') : 'Next';

  return (
    <SetupPage
      step={kind}
      onBack={onBack}
      mainAction={{ label: mainLabel, onPress: requestPermission }}
      secondaryAction={isRefused ? { label: 'Not now', onPress: () => onNext(false) } : undefined}
    >
      <ScrollContent isCentered>
        {isRefused && (
          <Notice icon="alert-circle" title={permission?.statusText} message={consequence} isAnnounced />
        )}
        <StateCard icon={icon} title={benefit} message={explanation} />
        {!isRefused && (
          <Card>
            {isGranted ? (
              <RowContent icon="checkmark" iconColor={colors.green} title="Allowed" />
            ) : (
              <RowContent
                icon="hand-right"
                iconColor={colors.blue}
                title="The phone asks next"
                detail={promptAdvice}
              />
            )}
          </Card>
        )}
      </ScrollContent>
    </SetupPage>
  );
}
