export { readDocx as readBook } from '../preview/books/docx';
