import {createContext, useContext} from 'react';
import {PALETTES} from './Palettes';

export const ThemeContext = createContext(PALETTES.light);
export const useTheme = () => useContext(ThemeContext);

/** False under Reduce Motion. */
export const MotionContext = createContext(false);
export const useMotion = () => useContext(MotionContext);
