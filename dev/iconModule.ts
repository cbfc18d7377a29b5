import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import * as materialIcons from '@mdi/js';
import ts from 'typescript';

export const ICON_MODULE = join('constants', 'icons.ts');

const FOLDERS = ['app', 'components', 'constants', 'contexts', 'hooks'];

/** What the date and time pickers ask Paper for. */
const PICKER_ICONS = [
  'calendar',
  'calendar-blank',
  'chevron-down',
  'chevron-left',
  'chevron-right',
  'chevron-up',
  'clock-outline',
  'close',
  'keyboard-outline',
  'menu-down',
  'menu-up',
  'pencil-outline',
];

const PATHS: Record<string, unknown> = materialIcons;

function pathOf(name: string): unknown {
  return (
    /^[a-z][a-z\d-]*$/.test(name) &&
    PATHS[`mdi-${name}`.replace(/-./g, pair => pair[1].toUpperCase())]
  );
}

/** Whether a prop, key, variable, function or tag has "icon" in its name or type. */
function holdsIcons(node: ts.Node): boolean {
  const labels: Partial<Record<'name' | 'type' | 'tagName', ts.Node>> &
    ts.Node = node;
  return [labels.name, labels.type, labels.tagName].some(
    label => label && /icon/i.test(label.getText())
  );
}

function namesIn(node: ts.Node, wanted: boolean): string[] {
  if (ts.isStringLiteral(node)) return wanted ? [node.text] : [];
  const inside = wanted || holdsIcons(node);
  return node.getChildren().flatMap(child => namesIn(child, inside));
}

function namesInFile(file: string): string[] {
  const text = readFileSync(file, 'utf8');
  return namesIn(
    ts.createSourceFile(file, text, ts.ScriptTarget.Latest, true),
    false
  );
}

/** The whole set weighs more than the app, so only those in use are shipped. */
export function renderIconModule(): string {
  const used = FOLDERS.flatMap(folder =>
    readdirSync(folder, { recursive: true, encoding: 'utf8' }).map(file =>
      join(folder, file)
    )
  )
    .filter(file => /\.tsx?$/.test(file) && file !== ICON_MODULE)
    .flatMap(namesInFile);
  const names = [...new Set([...PICKER_ICONS, ...used])].filter(pathOf).sort();
  return [
    '// Made by `npm run icons` from Material Design Icons (Apache 2.0).',
    '// prettier-ignore',
    'export const ICON_PATHS = {',
    ...names.map(name => `  '${name}': '${String(pathOf(name))}',`),
    '};',
    '',
    'export type IconName = keyof typeof ICON_PATHS;',
    '',
  ].join('\n');
}
