declare module '@litertjs/core/wasm/litert_wasm_compat_internal' {
  const ModuleFactory: unknown;
  export default ModuleFactory;
}
