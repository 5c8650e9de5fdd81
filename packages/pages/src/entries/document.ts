import '../styles/fonts.css';
import '../styles/base.css';
import '../styles/tokens.css';

import { connectToApp } from '../bridge/connect';
import { createDocumentPage } from '../document/documentPage';
import type { DocumentHost, DocumentPage } from '../protocol/document';

connectToApp<DocumentPage, DocumentHost>(createDocumentPage);
