import fc from 'fast-check';

// A fixed seed makes every run the same. FUZZ_SEED explores other cases.
fc.configureGlobal({ seed: Number(process.env.FUZZ_SEED ?? 1882) });
