export { NewArticleScreen as default } from '@/features/article-editor/NewArticleScreen';
