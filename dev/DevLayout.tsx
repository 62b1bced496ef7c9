import { useEffect, type ReactNode } from 'react';
import { Platform } from 'react-native';
import * as v from 'valibot';

import { useDependencies, useRestartApp } from '@/components/contexts';
import { useCommand } from '@/components/data/useCommand';
import { useLocalization } from '@/i18n/useLocalization';
import { writeLocalValue } from '@/services/localValues';
import type { ServiceContext } from '@/services/ServiceContext';

import { createDemoShop } from './demo/createDemoShop';
import { DevMenu } from './DevMenu';
import { DirectionRoot } from './DirectionRoot';
import type { FakeBarcodeScanner } from './fakeBarcodeScanner';

const IS_BROWSER = Platform.OS === 'web';

function writeUntypedLocalValue(context: ServiceContext, key: string, value: unknown) {
  return writeLocalValue(context, { key, schema: v.unknown(), defaultValue: null }, value);
}

export function DevLayout({
  barcodeScanner,
  children,
}: {
  barcodeScanner: FakeBarcodeScanner;
  children: ReactNode;
}) {
  const { direction } = useLocalization();
  const dependencies = useDependencies();
  const loadDemoShop = useCommand(createDemoShop);
  const setLocalValue = useCommand(writeUntypedLocalValue);
  const restartApp = useRestartApp();

  useEffect(() => {
    globalThis.devControls = {
      dependencies: { ...dependencies, barcodeScanner },
      loadDemoShop,
      setLocalValue,
      restartApp,
    };
    return () => {
      globalThis.devControls = undefined;
    };
  }, [barcodeScanner, dependencies, loadDemoShop, restartApp, setLocalValue]);

  return (
    <DirectionRoot direction={direction}>
      {children}
      {!(IS_BROWSER && navigator.webdriver) && (
        <DevMenu barcodeScanner={barcodeScanner} onLoadDemoShop={loadDemoShop} />
      )}
    </DirectionRoot>
  );
}
