import 'react-native-get-random-values';
import type { NewId } from '@rollbook/client/ports';
import { v7 } from 'uuid';

/** Version 7 sorts by time, so new rows land at the end of an index. */
export const newId: NewId = () => v7();
