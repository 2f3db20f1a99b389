export const LONG_TITLE =
  'Visita monitorada ao Museu de Zoologia da Universidade de São Paulo com piquenique no Parque da Independência';
