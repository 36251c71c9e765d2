// Property tests explore the same cases on every run. SEED picks others.
import fc from 'fast-check';

fc.configureGlobal({ seed: Number(process.env.SEED ?? 20270107) });
