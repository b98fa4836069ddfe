from pawcours.export_openapi import build_openapi_document

OPENAPI_DOCUMENT = build_openapi_document()
OPERATIONS = {
    (method.upper(), path): operation
    for path, operations in OPENAPI_DOCUMENT["paths"].items()
    for method, operation in operations.items()
}
