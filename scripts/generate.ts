import { writeGeneratedFiles } from './lib/generatedFiles';

writeGeneratedFiles();
