import { App } from '@/app/App';
import { Fragment, use, type ComponentType, type PropsWithChildren, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { DevServices } from './createDevServices';
import { DevMenuButton } from './menu/DevMenuButton';

interface DevRootProps {
  servicesPromise: Promise<DevServices>;
  Frame?: ComponentType<PropsWithChildren>;
}

export function DevRoot({ servicesPromise, Frame = Fragment }: DevRootProps): ReactNode {
  const services = use(servicesPromise);
  return (
    <SafeAreaProvider>
      <Frame>
        <App services={services} />
      </Frame>
      <DevMenuButton services={services} />
    </SafeAreaProvider>
  );
}
