const TEST_FILE_PATTERN = '\\.test\\.tsx?$';

const SHARED_MODULES = ['domain', 'services', 'format', 'theme'];

/** The other modules of `src` that each module may import. Type-only imports count. */
const ALLOWED_IMPORTS_BY_MODULE = {
  domain: [],
  services: ['domain'],
  format: ['domain'],
  theme: ['domain'],
  broker: SHARED_MODULES,
  storage: SHARED_MODULES,
  device: SHARED_MODULES,
  fx: SHARED_MODULES,
  widgets: SHARED_MODULES,
  example: SHARED_MODULES,
  state: SHARED_MODULES,
  ui: [...SHARED_MODULES, 'state'],
  App: ['ui', 'state', 'example', 'services'],
};

/** Matches the directories, or the single files, of the named modules. */
function createModulePattern(moduleNames) {
  return `^src/(${moduleNames.join('|')})(/|\\.tsx?$)`;
}

function createPackagePattern(packageNames) {
  return `(^|/)node_modules/(${packageNames.join('|')})/`;
}

const layerRules = Object.entries(ALLOWED_IMPORTS_BY_MODULE).map(([moduleName, allowedNames]) => ({
  name: `layer-${moduleName}`,
  from: { path: createModulePattern([moduleName]), pathNot: TEST_FILE_PATTERN },
  to: { path: '^src/', pathNot: createModulePattern([moduleName, ...allowedNames]) },
}));

const productionFiles = { path: '^(src/|index\\.tsx$)', pathNot: TEST_FILE_PATTERN };

const rules = [
  ...layerRules,
  {
    name: 'no-undeclared-module',
    comment: 'Add a new module of src to ALLOWED_IMPORTS_BY_MODULE.',
    from: {},
    to: {
      path: '^src/',
      pathNot: [createModulePattern(Object.keys(ALLOWED_IMPORTS_BY_MODULE)), TEST_FILE_PATTERN],
    },
  },
  { name: 'no-cycle', from: {}, to: { circular: true } },
  { name: 'no-unresolved-import', from: {}, to: { couldNotResolve: true } },
  {
    name: 'no-dev-code-in-production',
    from: productionFiles,
    to: { path: ['^(dev/|test/|plugins/|index\\.tsx$)', TEST_FILE_PATTERN] },
  },
  {
    name: 'no-dev-package-in-production',
    from: productionFiles,
    to: {
      dependencyTypes: ['core', 'npm-dev', 'npm-no-pkg'],
      dependencyTypesNot: ['npm', 'type-only'],
    },
  },
  {
    name: 'no-widgets-in-dev',
    comment: 'The widget libraries need native code, which the preview does not have.',
    from: { path: '^dev/', pathNot: TEST_FILE_PATTERN },
    to: { path: createModulePattern(['widgets']) },
  },
  {
    name: 'pure-packages-only',
    from: { path: createModulePattern(['domain', 'format']), pathNot: TEST_FILE_PATTERN },
    to: {
      path: 'node_modules/',
      pathNot: createPackagePattern([
        'bignumber\\.js',
        'date-fns',
        'dequal',
        'dinero\\.js',
        'memoize-one',
        'valibot',
      ]),
    },
  },
  {
    name: 'watermelondb-in-storage-only',
    from: { path: '^src/', pathNot: [createModulePattern(['storage']), TEST_FILE_PATTERN] },
    to: { path: createPackagePattern(['@nozbe/watermelondb']) },
  },
];

module.exports = {
  forbidden: rules.map((rule) => ({ severity: 'error', ...rule })),
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['react-native', 'import', 'require', 'node', 'default'],
      mainFields: ['react-native', 'main', 'types'],
      extensions: ['.ts', '.tsx', '.ios.ts', '.ios.tsx', '.js', '.json', '.d.ts'],
    },
  },
};
