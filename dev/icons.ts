import { writeFileSync } from 'node:fs';
import { ICON_MODULE, renderIconModule } from './iconModule';

writeFileSync(ICON_MODULE, renderIconModule());
