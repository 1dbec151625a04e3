import { Fragment } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { colors } from '../../constants/theme';
import type { PermissionKind, PermissionState } from '../../controllers/Settings/describePermissions';
import { usePermissions } from '../../hooks/Settings/usePermissions';
import { Button } from '../Common/Button';
import { Card } from '../Common/Card';
import { Notice } from '../Common/Notice';
import { RowContent } from '../Common/RowContent';
import { PERMISSION_TEXTS } from './permissionTexts';

const KINDS: PermissionKind[] = ['location', 'backgroundLocation', 'notifications'];

export function PermissionsCard() {
  const { status, permissions, reloadPermissions, resolvePermission } = usePermissions();

  function renderPermission(kind: PermissionKind, { isGranted, statusText, actionLabel }: PermissionState) {
    const { icon, name, consequence } = PERMISSION_TEXTS[kind];
    const detail = actionLabel === null ? statusText : `${statusText}. ${consequence}`;
    return (
      <Fragment key={kind}>
        <View accessible role="group" aria-label={`${name}. ${detail}`}>
          <RowContent
            icon={icon}
            iconColor={isGranted ? colors.green : colors.brown}
            title={name}
            detail={detail}
          />
        </View>
        {actionLabel !== null && (
          <Button
            label={actionLabel}
            accessibilityLabel={`${name}: ${actionLabel}`}
            variant="outlined"
            onPress={() => resolvePermission(kind)}
          />
        )}
      </Fragment>
    );
  }

  if (status === 'failed') {
    return (
      <Notice icon="alert-circle" message="The phone’s permissions could not be checked.">
        <Button label="Try again" variant="outlined" color={colors.ink} onPress={reloadPermissions} />
      </Notice>
    );
  }
  return (
    <Card>
      {permissions ? (
        KINDS.map((kind) => renderPermission(kind, permissions[kind]))
      ) : (
        <ActivityIndicator color={colors.brand} aria-label="Loading" />
      )}
    </Card>
  );
}
