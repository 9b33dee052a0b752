import { TEST_LOGINS } from '@/dev/testLogins';

export type Bundle = {
  bytes: Buffer;
  /** The `sources` of the source map: paths from the project root, with a leading slash. */
  modulePaths: string[];
};

const FORBIDDEN_MODULE_PATTERN = /^\/(dev|tests)\/|^(?!\/node_modules\/).*\.test\.tsx?$/;

// If a format change hid these, the searches for forbidden content would pass without meaning.
const REQUIRED_MODULE_PATH = '/utils/services.ts';
const REQUIRED_STRING = 'uptower.settings';

export function findBundleViolations({ bytes, modulePaths }: Bundle): string[] {
  // Hermes stores a string as UTF-16 if any of its characters is not ASCII.
  const hasString = (text: string) =>
    bytes.includes(text) || bytes.includes(Buffer.from(text, 'utf16le'));
  const testStrings = Object.values(TEST_LOGINS).flatMap(({ login, password }) => [
    login,
    password,
  ]);

  const violations = [
    ...modulePaths
      .filter((modulePath) => FORBIDDEN_MODULE_PATTERN.test(modulePath))
      .map((modulePath) => `contains the module ${modulePath}`),
    ...testStrings.filter(hasString).map((text) => `contains the test login string ${text}`),
  ];
  if (!modulePaths.includes(REQUIRED_MODULE_PATH)) {
    violations.push(`lacks the expected module ${REQUIRED_MODULE_PATH}`);
  }
  if (!hasString(REQUIRED_STRING)) violations.push(`lacks the expected string ${REQUIRED_STRING}`);
  return violations;
}
