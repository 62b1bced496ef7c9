/** Each layer of src/ and the other layers that it may import. */
const ALLOWED_LAYERS = {
  app: ['features', 'components', 'services', 'domain', 'ui', 'i18n', 'platform'],
  features: ['components', 'services', 'domain', 'ui', 'i18n', 'platform'],
  components: ['services', 'domain', 'ui', 'i18n', 'platform'],
  services: ['database', 'domain', 'i18n', 'platform'],
  database: ['domain', 'platform'],
  ui: ['domain', 'i18n'],
  i18n: ['domain'],
  platform: ['domain'],
  domain: [],
};

const layerRules = Object.entries(ALLOWED_LAYERS).map(([layer, allowedLayers]) => ({
  name: `${layer}-imports-lower-layers-only`,
  from: { path: `^src/${layer}/` },
  to: { path: '^src/', pathNot: `^src/(${[layer, ...allowedLayers].join('|')})/` },
}));

const rules = [
  ...layerRules,
  { name: 'no-cycles', from: {}, to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } } },
  {
    name: 'features-are-independent',
    from: { path: '^src/features/([^/]+)/' },
    to: { path: '^src/features/', pathNot: '^src/features/$1/' },
  },
  {
    name: 'sql-stays-in-services',
    from: { path: '^src/', pathNot: '^src/(services|database)/' },
    to: { path: 'node_modules/kysely' },
  },
  {
    name: 'services-run-without-react',
    from: { path: '^src/(services|database|domain)/' },
    to: { path: 'node_modules/(react|react-native)/' },
  },
  {
    name: 'only-entry-points-import-adapters',
    from: { path: '^src/', pathNot: '^src/platform/adapters/' },
    to: { path: '^src/platform/adapters/' },
  },
  {
    name: 'only-adapters-import-device-modules',
    from: { path: '^src/', pathNot: '^src/platform/adapters/' },
    to: { path: 'node_modules/(expo|expo-[^/]+|react-native-localize)/', pathNot: 'node_modules/expo-font/' },
  },
  {
    name: 'release-excludes-tooling',
    from: { path: '^(src/|index)' },
    to: { path: '^(dev|test|scripts|bench)/' },
  },
];

module.exports = {
  forbidden: rules.map((rule) => ({ severity: 'error', ...rule })),
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '\\.test\\.tsx?$' },
    tsConfig: { fileName: 'tsconfig.json' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default'] },
  },
};
