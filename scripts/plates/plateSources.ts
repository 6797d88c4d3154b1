import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parse as parseYaml } from 'yaml';
import { z } from 'zod';

import { plateSchema, type Plate } from '../../src/models/plate';
import { findBodyErrors } from './bodyValidation';
import { renderDiagram } from './renderDiagram';
import { getSeries } from './series';

export interface CompiledPlate {
    plate: Plate;
    svg: string;
}

interface CompilationResult {
    plates: CompiledPlate[];
    errors: string[];
}

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

const SOURCE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'content/plates');
const FILE_NAME_PATTERN = /^\d{3}(-[a-z0-9]+)+\.md$/;
const FRONT_MATTER_PATTERN = /^---\n(.*?)\n---\n(.*)$/s;

const frontMatterSchema = z.strictObject({
    title: z.string().min(1).max(34),
    series: z.string(),
    keywords: z.array(z.string().min(1)).min(3),
    imageAltText: z.string().trim().min(40),
    diagram: z.looseObject({ kind: z.string() }),
});

function parsePlateId(sourcePath: string): number {
    return parseInt(path.basename(sourcePath), 10);
}

/** sourcePath is relative to content/plates. Throws when the source is invalid. */
export function compilePlate(sourcePath: string, source: string): CompiledPlate {
    if (!FILE_NAME_PATTERN.test(path.basename(sourcePath))) {
        throw new Error(`File name must match <nnn>-<slug>.md: sourcePath=${sourcePath}`);
    }
    const [, frontMatter, markdown] =
        FRONT_MATTER_PATTERN.exec(source.replaceAll('\r\n', '\n')) ?? [];
    if (!frontMatter || !markdown) {
        throw new Error(`Source must have YAML front matter and a body: sourcePath=${sourcePath}`);
    }
    const { diagram, series, ...fields } = frontMatterSchema.parse(parseYaml(frontMatter));
    const id = parsePlateId(sourcePath);
    const { category, name: expectedSeries } = getSeries(id);
    if (path.dirname(sourcePath) !== category || series !== expectedSeries) {
        throw new Error(`Plate ${id} must have category=${category}, series=${expectedSeries}`);
    }
    const body = markdown.trim();
    const bodyErrors = findBodyErrors(body);
    if (bodyErrors.length > 0) {
        throw new Error(bodyErrors.join('\n'));
    }
    return {
        plate: plateSchema.parse({ ...fields, id, category, body, image: `${id}.webp` }),
        svg: renderDiagram(diagram),
    };
}

export function findDuplicateErrors(plates: Plate[]): string[] {
    return (['id', 'title'] as const).flatMap((key) =>
        plates
            .filter((plate) => plates.find((other) => other[key] === plate[key]) !== plate)
            .map((plate) => `Plate ${plate.id} is a duplicate: ${key}=${plate[key]}`),
    );
}

/** Compiles the sources with ids from firstId to lastId, and collects the errors of all of them. */
export function compilePlates(firstId = 0, lastId = Infinity): CompilationResult {
    const plates: CompiledPlate[] = [];
    const errors: string[] = [];
    for (const sourcePath of readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })) {
        const id = parsePlateId(sourcePath);
        if (!sourcePath.endsWith('.md') || id < firstId || id > lastId) {
            continue;
        }
        try {
            plates.push(
                compilePlate(
                    sourcePath,
                    readFileSync(path.join(SOURCE_DIRECTORY, sourcePath), 'utf8'),
                ),
            );
        } catch (error) {
            errors.push(
                `${sourcePath}\n${error instanceof z.ZodError ? z.prettifyError(error) : String(error)}`,
            );
        }
    }
    plates.sort((first, second) => first.plate.id - second.plate.id);
    return {
        plates,
        errors: [...errors, ...findDuplicateErrors(plates.map(({ plate }) => plate))],
    };
}
