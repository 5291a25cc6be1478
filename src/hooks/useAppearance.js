import {useEffect, useState} from 'react';
import {AccessibilityInfo, Appearance, useColorScheme} from 'react-native';
import {PALETTES} from '../Palettes';
import {useSettings} from '../stores/SettingsStore';

export const usePalette = () => {
  const chosen = PALETTES[useSettings(settings => settings.theme)];
  const system = useColorScheme() === 'dark' ? PALETTES.dark : PALETTES.light;
  // So that the system's own parts, such as the share sheet, match too.
  useEffect(() => {
    if (chosen) {
      Appearance.setColorScheme(chosen.dark ? 'dark' : 'light');
      return () => Appearance.setColorScheme('unspecified');
    }
  }, [chosen]);
  return chosen ?? system;
};

export const useMotionAllowed = () => {
  const [reduced, setReduced] = useState(true);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
    const changes = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setReduced,
    );
    return () => changes.remove();
  }, []);
  return !reduced;
};
