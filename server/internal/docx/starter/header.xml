<?xml version="1.0" encoding="UTF-8" standalone="yes"?>
<w:hdr xmlns:w="http://schemas.openxmlformats.org/wordprocessingml/2006/main" xmlns:r="http://schemas.openxmlformats.org/officeDocument/2006/relationships">
  <w:p><w:pPr><w:pStyle w:val="Company"/></w:pPr><w:r><w:t>{{workspace}}</w:t></w:r></w:p>
  <w:p><w:pPr><w:pStyle w:val="CompanyAddress"/></w:pPr><w:r><w:t>{{workspaceAddress}}</w:t></w:r></w:p>
</w:hdr>
