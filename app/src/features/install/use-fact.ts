import { useSyncExternalStore } from 'react';
import type { Fact } from '../../platform/fact';

export const useFact = <Value>(fact: Fact<Value>): Value => useSyncExternalStore(fact.subscribe, fact.get);
