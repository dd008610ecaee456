export { LanguageSheet as default } from '@/features/settings/LanguageSheet';
