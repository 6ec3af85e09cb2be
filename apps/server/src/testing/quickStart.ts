/** With these, V8 checks only the WebAssembly that a test calls, and optimizes only what runs long enough to repay it. */
export const QUICK_START_FLAGS = ['--wasm-lazy-validation', '--wasm-tiering-budget=1000000000'];
