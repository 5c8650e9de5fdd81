export { readEpub as readBook } from '../preview/books/epub';
