import { connectToApp } from '../bridge/connect';
import { createExtractionPage } from '../extraction/extractionPage';

connectToApp(createExtractionPage);
