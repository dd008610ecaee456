import type { imports as source } from '../en-US/imports';
import type { Translation } from '../Translation';

export const imports: Translation<typeof source> = {
  heading: 'Importa tu historial',
  sourcesHint: 'Desde Letterboxd o IMDb',
  action: 'Importar de Letterboxd o IMDb',
  visitorMessage:
    'Inicia sesión para traer tus calificaciones, listas y reseñas de Letterboxd o IMDb.',
  chooseAnotherFile: 'Elegir otro archivo',
  skippedEpisodes: 'Episodios sueltos, omitidos',
  nothingPendingTitle: 'Todo listo',
  nothingPendingMessage: 'No queda nada por revisar aquí.',
  start: {
    introduction:
      'Años de calificaciones, listas y reseñas sin volver a escribir nada. Primero verás una vista previa.',
    letterboxd: {
      open: 'En el sitio de Letterboxd, abre Settings y luego Data.',
      download: 'Toca “Export your data” y guarda el ZIP.',
      choose: 'Elige ese ZIP aquí, sin descomprimirlo.',
      link: 'Abrir Letterboxd',
    },
    imdb: {
      open: 'En el sitio de IMDb, abre tus calificaciones o tu Watchlist.',
      download: 'Toca “Exportar” y guarda el CSV cuando esté listo.',
      choose: 'Elige ese CSV aquí, un archivo a la vez.',
      link: 'Abrir IMDb',
    },
    chooseFile: 'Elegir un archivo',
    fileHint: 'ZIP o CSV de hasta %{megabytes} MB. También puedes usar una exportación de Platea.',
    uploading: 'Subiendo tu archivo…',
    tooLarge:
      'Ese archivo pesa más de %{megabytes} MB. Si es un ZIP, descomprímelo y elige sus CSV uno por uno.',
    unreadable: 'No se pudo abrir ese archivo. Guárdalo en tu teléfono e inténtalo de nuevo.',
    recent: 'Importaciones recientes',
  },
  statuses: {
    parsing: 'Leyendo tu archivo',
    preview: 'Listo para importar',
    importing: 'Importando',
    completed: 'Importación completa',
    failed: 'Requiere tu atención',
  },
  counts: {
    watchedCount: 'Vistos',
    ratingCount: { zero: 'Calificaciones', one: 'Calificación', other: 'Calificaciones' },
    watchlistCount: 'Quiero ver',
    listCount: { zero: 'Listas', one: 'Lista', other: 'Listas' },
    reviewCount: { zero: 'Reseñas', one: 'Reseña', other: 'Reseñas' },
  },
  preview: {
    confirm: {
      zero: 'Importar',
      one: 'Importar 1 título',
      other: 'Importar %{count} títulos',
    },
    targetList: 'Agregar estos títulos a',
    titles: 'Títulos en tu archivo',
    matched: 'Encontrados en Platea',
    new: 'Nuevos, los agregaremos por ti',
    ambiguous: 'Por confirmar después',
    rules:
      'Tus calificaciones más recientes en Platea no cambian. Las listas nuevas llegan como privadas y las reseñas como borradores. Nadie recibe notificaciones.',
  },
  progress: {
    count: '%{processed} de %{total}',
    hint: 'Puedes salir de esta pantalla. Seguiremos en segundo plano.',
  },
  summary: {
    rows: {
      zero: 'Ninguna fila en tu archivo',
      one: '1 fila en tu archivo',
      other: '%{count} filas en tu archivo',
    },
    imported: 'Importadas o ya al día',
    pending: 'En espera de tu decisión',
    skipped: 'No se pudieron importar',
    openLists: 'Ver mis listas',
  },
  reviews: {
    publish: {
      zero: 'Ninguna reseña por publicar',
      one: 'Publicar 1 reseña',
      other: 'Publicar %{count} reseñas',
    },
    rules: 'Borradores con calificación y de %{minLength} a %{maxLength} caracteres',
    confirmTitle: '¿Publicar ahora?',
    confirmMessage:
      'Cualquiera puede leer una reseña publicada en tu perfil y en la página del título. Letterboxd no exporta los avisos de spoiler, así que márcalos antes en tus borradores.',
    published: 'Publicado en tu perfil',
    openDrafts: 'Ver mis borradores',
  },
  ambiguous: {
    link: {
      zero: 'Ningún título por confirmar',
      one: 'Confirmar 1 título',
      other: 'Confirmar %{count} títulos',
    },
    hint: 'El nombre y el año no bastaron',
    heading: '¿Cuál es?',
    subtitle: 'Toca el título correcto e importaremos todo lo que registraste.',
    source: 'En tu archivo',
    addNew: 'Ninguno, agregarlo como nuevo',
  },
  diary: {
    link: {
      zero: 'Ninguna película solo en tu diario',
      one: '1 película solo en tu diario',
      other: '%{count} películas solo en tu diario',
    },
    hint: 'Elige qué agregar a Vistos',
    heading: 'Solo en tu diario',
    subtitle: 'Las registraste en Letterboxd, pero ahí no están marcadas como vistas.',
    addTitle: 'Agregar %{name} a Vistos',
    addAll: 'Agregar todo a Vistos',
  },
  dateOrder: {
    heading: '¿Primero el día o el mes?',
    'day-first': 'Primero el día (31/12)',
    'month-first': 'Primero el mes (12/31)',
  },
  failureHeading: 'No pudimos importar este archivo',
  failures: {
    ambiguous_dates:
      '“%{value}”, en la línea %{lineNumber} de %{fileName}, se puede leer de las dos formas y las demás fechas no lo aclaran.',
    not_utf8:
      '%{fileName} no es texto UTF-8. Expórtalo de nuevo o guárdalo como “CSV UTF-8” en tu hoja de cálculo.',
    malformed: '%{fileName} está incompleto o tiene comillas sin cerrar. Expórtalo de nuevo.',
    missing_header:
      '%{fileName} necesita una columna Name o Title y una columna Year, como los archivos de Letterboxd o IMDb.',
    invalid_archive: 'Este ZIP está dañado o tiene contraseña. Descárgalo de nuevo.',
    archive_too_large:
      'Este ZIP contiene más de %{megabytes} MB o demasiados archivos. Descomprímelo y elige sus CSV uno por uno.',
    too_many_rows: 'Tiene más de %{maxRowCount} filas. Divídelo e importa una parte a la vez.',
    no_rows:
      'No encontramos títulos. Elige un ZIP de Letterboxd o Platea, o un CSV de Letterboxd o IMDb.',
    server_error: 'Algo falló de nuestro lado. Elige el archivo otra vez; nada se duplicará.',
  },
  notices: {
    link: {
      zero: 'Nada por revisar',
      one: '1 detalle por revisar',
      other: '%{count} detalles por revisar',
    },
    heading: 'Detalles por revisar',
    subtitle: 'Lo omitido, acortado o sin cambios',
    line: 'Línea %{lineNumber}',
    codes: {
      unreadable_file: 'Se omitió este archivo porque no se pudo leer.',
      invalid_row: 'Fila omitida: no tiene título o no coincide con las columnas.',
      invalid_year: 'Fila omitida: “%{value}” no es un año de estreno.',
      invalid_rating: 'Calificación omitida: “%{value}” no está en la escala.',
      invalid_date: 'Fecha omitida: “%{value}” no es una fecha válida.',
      unsupported_type: 'Fila omitida: “%{value}” no es película ni serie.',
      namesake_assumed:
        'Varias de tus películas tienen este nombre y año. Revisa que este registro esté en la correcta.',
      name_shortened: 'Este nombre era demasiado largo y se acortó.',
      note_shortened: 'La nota se acortó a %{limit} caracteres.',
      description_shortened: 'La descripción se acortó a %{limit} caracteres.',
      review_too_long:
        'La reseña completa está en el borrador. Redúcela a %{limit} caracteres para publicarla.',
      list_full: 'Quedó fuera de “%{value}”: una lista admite hasta %{limit} títulos.',
      list_limit_reached: 'Lista omitida: puedes tener hasta %{limit} listas.',
      list_deleted: 'Lista omitida: la eliminaste después de otra importación.',
      rating_kept:
        'Cambiaste esta calificación en Platea más recientemente, así que se conserva ese cambio.',
      removal_kept:
        'Salió de una de tus listas en Platea más recientemente, así que no se volvió a agregar.',
      review_kept: 'Reseña omitida: ya escribiste o eliminaste una en Platea.',
    },
  },
  errors: {
    import_status_conflict: 'Esta importación ya pasó a otro paso. Ábrela de nuevo.',
  },
};
