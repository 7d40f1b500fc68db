import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement } from 'react';
import { IconAction } from '../../../components/buttons';
import { OfflineBanner } from '../../../components/offline-banner';
import { Screen, type ScreenProps } from '../../../components/screen';
import { useOfficeNavigation } from './routes';
import type { Live } from './use-live';

interface Props extends Omit<ScreenProps, 'banner' | 'onRefresh'> {
  /** What the screen shows. It can be refreshed, and the banner says when it is out of date. */
  source?: Live<unknown>;
}

export function OfficeScreen({ source, actions, ...screen }: Props): ReactElement {
  const navigation = useOfficeNavigation();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const openSettings = (): void => navigation.navigate('Settings');
  return (
    <Screen
      width="wide"
      {...screen}
      onRefresh={source?.refresh}
      actions={
        <>
          {actions}
          {isTab && <IconAction icon="cog-outline" label="Settings" onPress={openSettings} />}
        </>
      }
      banner={
        <OfflineBanner
          message="Offline – showing what was last loaded."
          outdated={!!source?.failure && source.data !== undefined}
        />
      }
    />
  );
}
