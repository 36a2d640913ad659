import {
  AMBER,
  CORAL,
  CREAM,
  NAVY,
  drawCircle,
  drawDocument,
  drawEllipse,
  drawLine,
  drawOutlined,
  drawPath,
  drawRectangle,
  drawTransformed,
  mapRange,
} from './svg';

const PAPER = '#FFFCF4';
const PEACH = '#FFE6C7';
const SAGE = '#8FC1A9';
const OUTLINE_WIDTH = 4.5;

const drawStroke = (d, color = NAVY) => drawLine(d, color, OUTLINE_WIDTH);

const drawDot = (x, y, radius, fill = NAVY) =>
  drawOutlined('none', 0, drawCircle(x, y, radius, fill));

const drawSparkle = (x, y, fill) =>
  drawOutlined(
    'none',
    0,
    drawPath(`M${x} ${y - 8}q1.5 6.5 8 8q-6.5 1.5-8 8q-1.5-6.5-8-8q6.5-1.5 8-8Z`, fill),
  );

// Each entry is drawn on a 200 x 200 canvas, inside the disc, with a navy outline.
export const ILLUSTRATIONS = {
  media: [
    drawStroke('M82 40L100 60 120 36M64 142L58 156M136 142L142 156'),
    drawRectangle(40, 60, 120, 84, CORAL, 16),
    drawRectangle(51, 71, 80, 62, PAPER, 10),
    drawPath('M82 88V116L106 102Z', AMBER),
    drawDot(145, 84, 5, CREAM),
    drawDot(145, 100, 5, CREAM),
    drawStroke('M141 118H149M141 127H149'),
  ],
  directory: [
    drawPath('M42 140V64Q42 54 52 54H78L90 66H144Q154 66 154 76V140Z', CORAL),
    drawTransformed(
      'rotate(6 104 90)',
      drawRectangle(66, 62, 74, 60, PAPER, 6),
      drawStroke('M80 77H112'),
    ),
    drawPath(
      'M50 96Q52 88 60 88H156Q166 88 164 98L156 140Q154 148 146 148H50Q40 148 42 138Z',
      AMBER,
    ),
    drawStroke('M103 107V129M92 118H114'),
  ],
  drive: [
    drawTransformed(
      'rotate(-35 100 100)',
      drawRectangle(92, 86, 28, 28, PAPER, 3),
      drawRectangle(26, 78, 70, 44, CORAL, 13),
      drawDot(44, 100, 5.5, CREAM),
      drawStroke('M106 95H110M106 105H110M62 100H80'),
      drawRectangle(144, 72, 26, 56, AMBER, 9),
      drawRectangle(153, 87, 6, 26, NAVY, 2),
      drawStroke('M128 70L125 60M128 130L125 140', CORAL),
    ),
  ],
  access: [
    drawPath('M68 92V72A32 32 0 0 1 132 72V92H117V72A17 17 0 0 0 83 72V92Z', PAPER),
    drawRectangle(54, 88, 92, 70, CORAL, 16),
    drawPath('M95 123A10 10 0 1 1 105 123L108 139H92Z', AMBER),
  ],
  search: [
    drawTransformed(
      'rotate(-45 90 88)',
      drawRectangle(84, 128, 12, 18, PAPER),
      drawRectangle(79, 142, 22, 42, CORAL, 10),
    ),
    drawCircle(90, 88, 44, AMBER),
    drawCircle(90, 88, 32, PAPER),
    drawStroke('M80 80C80 67 101 67 101 80C101 88 90 87 90 95'),
    drawDot(90, 105, 3.2),
  ],
  watchlist: [
    drawTransformed('rotate(-11 80 150)', drawRectangle(54, 52, 72, 100, AMBER, 11)),
    drawRectangle(70, 50, 78, 106, PAPER, 11),
    drawPath('M108 43H136V90L122 79 108 90Z', CORAL),
    drawStroke('M85 120H133M85 135H114'),
  ],
  key: [
    drawTransformed(
      'rotate(-40 100 100)',
      drawPath('M128 106V126H141V118H150V126H163V106Z', CORAL),
      drawRectangle(84, 91, 84, 18, AMBER, 8),
      drawCircle(64, 100, 32, AMBER),
      drawCircle(59, 100, 12, PAPER),
    ),
  ],
  games: [
    drawPath('M60 52Q60 40 72 40H128Q140 40 140 52V140Q140 162 118 162H72Q60 162 60 150Z', CORAL),
    drawRectangle(71, 52, 58, 46, PAPER, 7),
    drawOutlined(
      'none',
      0,
      drawPath('M88 64h8v5h8v-5h8v5h4v9h-5v5h-6v5h-10v-5h-6v-5h-5v-9h4Z', CORAL),
    ),
    drawLine('M83 113V133M73 123H93', NAVY, 7),
    drawCircle(124, 117, 6, AMBER),
    drawCircle(110, 130, 6, AMBER),
    drawStroke('M88 148H98'),
  ],
  controller: [
    drawStroke('M100 74V62C100 46 122 58 122 38'),
    drawPath(
      'M68 72H132C152 72 158 90 164 124C168 150 144 156 132 138L124 127H76L68 138C56 156 32 150 36 124C42 90 48 72 68 72Z',
      CORAL,
    ),
    drawLine('M69 89V111M58 100H80', CREAM, 8),
    drawCircle(139, 94, 6.5, AMBER),
    drawCircle(124, 107, 6.5, PAPER),
    drawStroke('M95 92H105'),
  ],
  recipes: [
    drawStroke(
      'M76 62C68 52 84 48 77 38M100 54C92 44 108 40 101 30M124 62C116 52 132 48 125 38',
      CORAL,
    ),
    drawRectangle(36, 106, 128, 14, AMBER, 7),
    drawPath('M52 96H148V134Q148 156 126 156H74Q52 156 52 134Z', CORAL),
    drawCircle(100, 72, 7, AMBER),
    drawPath('M48 97Q56 76 100 76T152 97Z', PAPER),
    drawStroke('M66 114V130Q66 141 77 142', CREAM),
  ],
  fridge: [
    drawStroke('M76 158V166M124 158V166'),
    drawRectangle(62, 36, 76, 122, PAPER, 15),
    drawPath('M62 82V51Q62 36 77 36H123Q138 36 138 51V82Z', CORAL),
    drawStroke('M75 56V70M75 95V118'),
    drawTransformed('rotate(8 110 116)', drawRectangle(97, 102, 27, 30, AMBER, 3)),
    drawDot(112, 102, 5, CORAL),
  ],
  grocery: [
    drawTransformed(
      'rotate(14 122 80)',
      drawRectangle(110, 36, 25, 76, PAPER, 12.5),
      drawStroke('M111 55L121 59M111 70L121 74'),
    ),
    drawPath('M72 92C48 72 60 46 72 46C82 34 104 50 94 92Z', SAGE),
    drawStroke('M82 88L76 62'),
    drawCircle(101, 86, 15, CORAL),
    drawPath('M56 90H144L139 150Q138 160 128 160H72Q62 160 61 150Z', AMBER),
    drawStroke('M82 110C82 138 118 138 118 110'),
  ],
  music: [
    drawCircle(118, 102, 46, NAVY),
    drawLine('M130 70A34 34 0 0 1 152 98', CREAM, 3),
    drawDot(118, 102, 16, AMBER),
    drawRectangle(34, 56, 86, 92, CORAL, 10),
    drawStroke('M70 118V86L96 80V112', CREAM),
    drawDot(63, 119, 9, CREAM),
    drawDot(89, 113, 9, CREAM),
  ],
  radio: [
    drawStroke('M64 74L128 44M62 148V156M138 148V156'),
    drawCircle(132, 42, 6, AMBER),
    drawRectangle(40, 74, 120, 74, CORAL, 16),
    drawCircle(77, 111, 24, PAPER),
    drawStroke('M68 101H86M63 111H91M68 121H86'),
    drawRectangle(113, 88, 35, 17, PAPER, 5),
    drawCircle(130, 126, 10, AMBER),
  ],
  offline: [
    drawCircle(130, 70, 22, AMBER),
    drawPath('M62 132A25 25 0 0 1 60 82A35 35 0 0 1 126 84A24 24 0 1 1 140 132Z', PAPER),
    drawCircle(100, 134, 24, CORAL),
    drawStroke('M91 125L109 143M109 125L91 143', CREAM),
  ],
  error: [
    drawPath(
      'M78 152C70 138 104 136 122 137C166 134 170 152 144 155C134 166 86 166 78 152Z',
      AMBER,
    ),
    drawTransformed(
      'rotate(62 84 92)',
      drawPath('M58 74H46C24 74 24 112 46 112H58V101H48C39 101 39 85 48 85H58Z', PAPER),
      drawPath('M56 60H116V110Q116 128 98 128H74Q56 128 56 110Z', CORAL),
      drawEllipse(86, 60, 30, 9, PAPER),
    ),
    drawPath('M134 104C122 120 128 126 134 126S146 120 134 104Z', AMBER),
  ],
  timer: [
    drawStroke('M100 48V60M137 72L146 63'),
    drawRectangle(86, 36, 28, 13, AMBER, 6),
    drawCircle(100, 110, 51, CORAL),
    drawCircle(100, 110, 38, PAPER),
    drawPath('M100 110V72A38 38 0 0 1 133 129Z', AMBER),
    mapRange(3, (index) =>
      drawTransformed(`rotate(${180 + index * 60} 100 110)`, drawStroke('M100 81V85')),
    ),
    drawDot(100, 110, 5.5),
  ],
  backup: [
    drawRectangle(54, 102, 92, 54, AMBER, 10),
    drawRectangle(46, 90, 108, 22, PAPER, 7),
    drawRectangle(85, 125, 30, 12, PAPER, 6),
    drawPath('M90 34H110V56H124L100 80 76 56H90Z', CORAL),
  ],
};

// The disc keeps the navy outlines visible on the dark theme.
export const drawIllustration = (shapes) =>
  drawDocument(
    200,
    200,
    drawCircle(100, 100, 90, PEACH),
    drawSparkle(178, 30, AMBER),
    drawSparkle(18, 164, CORAL),
    drawDot(191, 50, 3, CORAL),
    drawOutlined(NAVY, OUTLINE_WIDTH, shapes),
  );
