import type { Format } from '../format';
import { openDocument } from './document/openDocument';
import './styles/text.css';
import './styles/structure.css';
import './styles/boxes.css';
import './styles/colors.css';

export const latexFormat: Format = openDocument;
