import type { imports as source } from '../en-US/imports';
import type { Translation } from '../Translation';

export const imports: Translation<typeof source> = {
  heading: 'Importe seu histórico',
  sourcesHint: 'Do Letterboxd ou do IMDb',
  action: 'Importar do Letterboxd ou IMDb',
  visitorMessage: 'Entre para trazer suas avaliações, listas e resenhas do Letterboxd ou do IMDb.',
  chooseAnotherFile: 'Escolher outro arquivo',
  skippedEpisodes: 'Episódios avulsos, ignorados',
  nothingPendingTitle: 'Tudo certo',
  nothingPendingMessage: 'Não há mais nada para conferir aqui.',
  start: {
    introduction:
      'Anos de avaliações, listas e resenhas sem redigitar nada. Antes, você vê uma prévia.',
    letterboxd: {
      open: 'No site do Letterboxd, abra Settings e depois Data.',
      download: 'Toque em “Export your data” e salve o ZIP.',
      choose: 'Escolha esse ZIP aqui, sem descompactar.',
      link: 'Abrir o Letterboxd',
    },
    imdb: {
      open: 'No site do IMDb, abra suas avaliações ou sua Watchlist.',
      download: 'Toque em “Exportar” e salve o CSV quando ficar pronto.',
      choose: 'Escolha esse CSV aqui, um arquivo por vez.',
      link: 'Abrir o IMDb',
    },
    chooseFile: 'Escolher arquivo',
    fileHint: 'ZIP ou CSV de até %{megabytes} MB. Você também pode usar uma exportação do Platea.',
    uploading: 'Enviando seu arquivo…',
    tooLarge:
      'Esse arquivo passa de %{megabytes} MB. Se for um ZIP, descompacte e escolha um CSV por vez.',
    unreadable: 'Não foi possível abrir esse arquivo. Salve no celular e tente de novo.',
    recent: 'Importações recentes',
  },
  statuses: {
    parsing: 'Lendo seu arquivo',
    preview: 'Pronto para importar',
    importing: 'Importando',
    completed: 'Importação concluída',
    failed: 'Precisa da sua atenção',
  },
  counts: {
    watchedCount: 'Já vi',
    ratingCount: { zero: 'Avaliações', one: 'Avaliação', other: 'Avaliações' },
    watchlistCount: 'Quero ver',
    listCount: { zero: 'Listas', one: 'Lista', other: 'Listas' },
    reviewCount: { zero: 'Resenhas', one: 'Resenha', other: 'Resenhas' },
  },
  preview: {
    confirm: {
      zero: 'Importar',
      one: 'Importar 1 título',
      other: 'Importar %{count} títulos',
    },
    targetList: 'Adicionar estes títulos a',
    titles: 'Títulos no seu arquivo',
    matched: 'Encontrados no Platea',
    new: 'Novos, vamos adicionar',
    ambiguous: 'Para confirmar depois',
    rules:
      'Suas avaliações mais recentes no Platea não mudam. Listas novas chegam como privadas e resenhas como rascunhos. Ninguém recebe notificação.',
  },
  progress: {
    count: '%{processed} de %{total}',
    hint: 'Você pode sair desta tela. Continuamos em segundo plano.',
  },
  summary: {
    rows: {
      zero: 'Nenhuma linha no seu arquivo',
      one: '1 linha no seu arquivo',
      other: '%{count} linhas no seu arquivo',
    },
    imported: 'Importadas ou já em dia',
    pending: 'Aguardando sua escolha',
    skipped: 'Não foi possível importar',
    openLists: 'Ver minhas listas',
  },
  reviews: {
    publish: {
      zero: 'Nenhuma resenha para publicar',
      one: 'Publicar 1 resenha',
      other: 'Publicar %{count} resenhas',
    },
    rules: 'Rascunhos com avaliação e de %{minLength} a %{maxLength} caracteres',
    confirmTitle: 'Publicar agora?',
    confirmMessage:
      'Qualquer pessoa pode ler uma resenha publicada no seu perfil e na página do título. O Letterboxd não exporta avisos de spoiler, então marque antes nos seus rascunhos.',
    published: 'Publicado no seu perfil',
    openDrafts: 'Ver meus rascunhos',
  },
  ambiguous: {
    link: {
      zero: 'Nenhum título para confirmar',
      one: 'Confirmar 1 título',
      other: 'Confirmar %{count} títulos',
    },
    hint: 'O nome e o ano não bastaram',
    heading: 'Qual deles é?',
    subtitle: 'Toque no título certo e importamos tudo o que você registrou.',
    source: 'No seu arquivo',
    addNew: 'Nenhum, adicionar como novo',
  },
  diary: {
    link: {
      zero: 'Nenhum filme só no seu diário',
      one: '1 filme só no seu diário',
      other: '%{count} filmes só no seu diário',
    },
    hint: 'Escolha o que adicionar a Já vi',
    heading: 'Só no seu diário',
    subtitle:
      'Você registrou estes filmes no Letterboxd, mas lá eles não estão marcados como vistos.',
    addTitle: 'Adicionar %{name} a Já vi',
    addAll: 'Adicionar todos a Já vi',
  },
  dateOrder: {
    heading: 'Primeiro o dia ou o mês?',
    'day-first': 'Primeiro o dia (31/12)',
    'month-first': 'Primeiro o mês (12/31)',
  },
  failureHeading: 'Não conseguimos importar este arquivo',
  failures: {
    ambiguous_dates:
      '“%{value}”, na linha %{lineNumber} de %{fileName}, pode ser lido dos dois jeitos, e as outras datas não esclarecem.',
    not_utf8:
      '%{fileName} não é texto UTF-8. Exporte de novo ou salve como “CSV UTF-8” no seu app de planilhas.',
    malformed: '%{fileName} está incompleto ou tem aspas sem fechar. Exporte de novo.',
    missing_header:
      '%{fileName} precisa de uma coluna Name ou Title e de uma coluna Year, como os arquivos do Letterboxd ou do IMDb.',
    invalid_archive: 'Este ZIP está corrompido ou tem senha. Baixe de novo.',
    archive_too_large:
      'Este ZIP contém mais de %{megabytes} MB ou arquivos demais. Descompacte e escolha um CSV por vez.',
    too_many_rows: 'Ele tem mais de %{maxRowCount} linhas. Divida e importe uma parte por vez.',
    no_rows:
      'Não encontramos títulos. Escolha um ZIP do Letterboxd ou do Platea, ou um CSV do Letterboxd ou do IMDb.',
    server_error: 'Algo deu errado do nosso lado. Escolha o arquivo de novo; nada será duplicado.',
  },
  notices: {
    link: {
      zero: 'Nada para conferir',
      one: '1 item para conferir',
      other: '%{count} itens para conferir',
    },
    heading: 'Itens para conferir',
    subtitle: 'Ignorados, encurtados ou mantidos',
    line: 'Linha %{lineNumber}',
    codes: {
      unreadable_file: 'Este arquivo foi ignorado porque não pôde ser lido.',
      invalid_row: 'Linha ignorada: não tem título ou não bate com as colunas.',
      invalid_year: 'Linha ignorada: “%{value}” não é um ano de lançamento.',
      invalid_rating: 'Avaliação ignorada: “%{value}” não está na escala.',
      invalid_date: 'Data ignorada: “%{value}” não é uma data válida.',
      unsupported_type: 'Linha ignorada: “%{value}” não é filme nem série.',
      namesake_assumed:
        'Mais de um filme seu tem este nome e ano. Confira se este registro ficou no filme certo.',
      name_shortened: 'Este nome era longo demais e foi encurtado.',
      note_shortened: 'A anotação foi encurtada para %{limit} caracteres.',
      description_shortened: 'A descrição foi encurtada para %{limit} caracteres.',
      review_too_long:
        'A resenha inteira está no rascunho. Reduza para %{limit} caracteres para publicar.',
      list_full: 'Ficou fora de “%{value}”: uma lista comporta até %{limit} títulos.',
      list_limit_reached: 'Lista ignorada: você pode ter até %{limit} listas.',
      list_deleted: 'Lista ignorada: você a excluiu depois de outra importação.',
      rating_kept:
        'Você mudou esta avaliação no Platea mais recentemente, então essa mudança fica.',
      removal_kept:
        'Saiu de uma das suas listas no Platea mais recentemente, então não foi adicionado de novo.',
      review_kept: 'Resenha ignorada: você já escreveu ou excluiu uma no Platea.',
    },
  },
  errors: {
    import_status_conflict: 'Esta importação já passou para outra etapa. Abra de novo.',
  },
};
