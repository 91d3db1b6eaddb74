import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';
import { z } from 'zod';

import { darkTheme, lightTheme, ThemeContext } from '@/design-system';
import { useServices } from '@/services';

const APPEARANCE_KEY = 'appearance';
const appearanceSchema = z.enum(['system', 'light', 'dark']).catch('system');

export type Appearance = z.infer<typeof appearanceSchema>;

interface AppearanceSetting {
  appearance: Appearance;
  saveAppearance: (appearance: Appearance) => Promise<void>;
}

const AppearanceContext = createContext<AppearanceSetting | null>(null);

export function useAppearance(): AppearanceSetting {
  const setting = use(AppearanceContext);
  if (!setting) throw new Error('useAppearance must be called inside AppearanceProvider');
  return setting;
}

/** Provides the theme, from this phone's setting or else from the system's. */
export function AppearanceProvider({ children }: { children: ReactNode }) {
  const { secureStore } = useServices();
  const systemScheme = useColorScheme();
  const [appearance, setAppearance] = useState<Appearance>('system');
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  const theme = isDark ? darkTheme : lightTheme;

  useEffect(() => {
    void secureStore.getItem(APPEARANCE_KEY).then(appearanceSchema.parse).then(setAppearance);
  }, [secureStore]);
  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.page);
  }, [theme]);

  function saveAppearance(value: Appearance) {
    setAppearance(value);
    return secureStore.setItem(APPEARANCE_KEY, value);
  }

  return (
    <AppearanceContext value={{ appearance, saveAppearance }}>
      <ThemeContext value={theme}>
        <StatusBar style={isDark ? 'light' : 'dark'} />
        {children}
      </ThemeContext>
    </AppearanceContext>
  );
}
