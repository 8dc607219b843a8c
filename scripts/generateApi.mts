/** Writes server/openapi.json from the server's routes, then the app's types and limits from it. */
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import generateTypes, { astToString } from 'openapi-typescript';

const HEADER =
  '// Generated from server/openapi.json by `npm run generate:api`.\n\n';

const documentJson = execFileSync(
  'cargo',
  ['run', '--quiet', '--bin', 'tallygate-server', 'openapi'],
  {
    cwd: 'server',
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  },
);
const document = JSON.parse(documentJson) as {
  'x-limits': Record<string, number>;
};

writeFileSync('server/openapi.json', documentJson);
writeFileSync(
  'src/services/api/schema.generated.ts',
  HEADER + astToString(await generateTypes(documentJson)),
);
writeFileSync(
  'src/services/api/limits.generated.ts',
  `${HEADER}export const limits = ${JSON.stringify(document['x-limits'], null, 2)} as const;\n`,
);
