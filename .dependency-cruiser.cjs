const testFile = '\\.test\\.tsx?$';

module.exports = {
  forbidden: [
    {
      name: 'no-cycles',
      severity: 'error',
      from: {},
      to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    },
    {
      name: 'source-imports-no-dev-or-test-file',
      severity: 'error',
      from: { path: '^(apps|packages)/[^/]+/(src/|index\\.ts)', pathNot: testFile },
      to: { path: '^(apps|packages)/[^/]+/(dev|test)/' },
    },
    {
      name: 'packages-import-no-app',
      severity: 'error',
      from: { path: '^packages/' },
      to: { path: '^apps/' },
    },
    {
      name: 'app-source-imports-no-other-app',
      severity: 'error',
      from: { path: '^apps/([^/]+)/src/' },
      to: { path: '^apps/', pathNot: '^apps/$1/' },
    },
    {
      name: 'only-entry-points-import-adapter-implementations',
      comment: 'Files directly in adapters/ declare the interfaces. Its subdirectories implement them.',
      severity: 'error',
      from: { path: '^apps/[^/]+/src/', pathNot: ['/src/adapters/[^/]+/', '/src/(main|command)\\.tsx?$', testFile] },
      to: { path: '^apps/[^/]+/src/adapters/[^/]+/' },
    },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '(^|/)(dist|public|\\.expo|\\.data)/|^apps/mobile/(ios|android)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default'] },
  },
};
