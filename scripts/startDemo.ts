import { startExpo } from './startExpo';
import { superviseProcess } from './superviseProcess';

superviseProcess(startExpo('in memory; a reload resets it', { EXPO_PUBLIC_IS_DEMO: 'true' }));
