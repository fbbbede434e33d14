// Fails the build if a release bundle is too large or contains development code or unused fonts.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import { FONT_FAMILIES } from '../src/ui/tokens';

const MAX_BYTECODE_BYTES = 6_000_000;
const DEVELOPMENT_SOURCE = /apps\/mobile\/(dev|test|e2e|bench)\/|\.test\.tsx?$/;

const APP_FONT = /(Inter|IBMPlexMono)_\w+\.ttf$/;

interface ExportMetadata {
  fileMetadata: Record<'ios' | 'android', { bundle: string }>;
}

function readJson<Content>(path: string): Content {
  return JSON.parse(readFileSync(`dist/${path}`, 'utf8'));
}

for (const [platform, { bundle }] of Object.entries(readJson<ExportMetadata>('metadata.json').fileMetadata)) {
  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
  const byteCount = statSync(`dist/${bundle}`).size;
  const fontCount = sources.filter((source) => APP_FONT.test(source)).length;
  console.log(
    `${platform}: ${(byteCount / 1e6).toFixed(2)} MB of bytecode, ${sources.length} modules, ${fontCount} fonts`,
  );

  assert.ok(
    sources.some((source) => source.includes('apps/mobile/src/')),
    `${platform} source map lists no app source`,
  );
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
    [],
  );
  assert.ok(
    byteCount <= MAX_BYTECODE_BYTES,
    `${platform} byteCount (${byteCount}) exceeds ${MAX_BYTECODE_BYTES}`,
  );
  assert.equal(fontCount, Object.keys(FONT_FAMILIES).length);
}
