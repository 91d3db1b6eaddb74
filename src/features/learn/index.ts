export { ArticleScreen } from './ArticleScreen';
export { LearnScreen } from './LearnScreen';
